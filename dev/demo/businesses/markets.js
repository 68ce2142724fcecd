export const MARKETS = [
  {
    name: 'Levee Yard',
    address: '2321 Chartres St',
    tags: ['art', 'makers', 'night market'],
    hours: 'Th-Su 15:00-00:00',
    photos: ['stall', 'cathedral'],
    events: [
      { title: 'Makers market', type: 'market', when: 'Fr 15:00-17:00' },
      {
        title: 'Night market',
        type: 'market',
        when: 'Fr,Sa 19:00-00:00',
        description: 'Forty stalls of prints, jewelry and hot sauce under the string lights.',
      },
    ],
  },
  {
    name: 'Gallatin Alley Bazaar',
    address: '1141 Decatur St',
    tags: ['vintage', 'records', 'crafts'],
    hours: 'We-Su 10:00-21:00',
    photos: ['stall', 'record'],
    events: [{ title: 'Vintage and vinyl fair', type: 'market', when: 'Fr,Su 12:00-21:00' }],
  },
  {
    name: 'Delta Growers Market',
    address: '721 Girod St',
    tags: ['produce', 'farmers market', 'flowers'],
    hours: 'Tu,Th,Sa 08:00-13:00',
    photos: ['stall'],
    events: [
      { title: 'Farmers market', type: 'market', when: 'Tu,Th,Sa 08:00-13:00' },
      {
        title: 'Citrus festival',
        type: 'festival',
        when: 'Su 11:00-17:00',
        weekCount: 1,
        location: { label: 'Lafayette Square', address: '651 Camp St' },
        description: 'Satsumas by the sack, a marmalade contest and zydeco on the lawn.',
      },
    ],
  },
  { name: 'Piety Flea Exchange', address: '821 Piety St', isUnclaimed: true, hours: 'Sa,Su 09:00-16:00' },
];
