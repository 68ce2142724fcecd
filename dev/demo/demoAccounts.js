export const DEMO_ACCOUNTS = [
  { id: 'demo-member', label: 'Demo member', email: 'member@flambeau.test' },
  { id: 'demo-owner', label: 'Demo owner', email: 'owner@flambeau.test' },
  { id: 'demo-truck-owner', label: 'Demo truck owner', email: 'truck-owner@flambeau.test' },
  { id: 'demo-moderator', label: 'Demo moderator', email: 'moderator@flambeau.test' },
];
