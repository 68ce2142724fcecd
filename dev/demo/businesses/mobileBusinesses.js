const STOPS = {
  jacksonSquare: { label: 'Jackson Square', address: '751 Decatur St' },
  lafayetteSquare: { label: 'Lafayette Square', address: '651 St Charles Ave' },
  armstrongPark: { label: 'Armstrong Park gate', address: '701 N Rampart St' },
  frenchmen: { label: 'Frenchmen and Royal', address: '711 Frenchmen St' },
  medicalCenter: { label: 'The medical center', address: '1511 Common St' },
  crescentPark: { label: 'Crescent Park', address: '3450 Decatur St' },
  cabriniPark: { label: 'Cabrini Park', address: '1251 Dauphine St' },
  canalFoot: { label: 'Canal and Decatur', address: '120 Decatur St' },
  coliseumSquare: { label: 'Coliseum Square', address: '1651 Camp St' },
  conti: { label: 'Conti and Royal', address: '410 Royal St' },
};

export const FOOD_TRUCKS = [
  {
    name: 'Roux on Wheels',
    neighborhood: 'Treme',
    ownerId: 'demo-truck-owner',
    tags: ['gumbo', 'jambalaya', 'boudin'],
    photos: ['truck', 'gumbo', 'poboy'],
    menus: ['plates'],
    specials: [{ title: 'Cup and a link', deal: '$9 gumbo with a boudin link', when: 'Mo,We 11:00-14:00' }],
    popups: [
      { ...STOPS.lafayetteSquare, when: 'Mo,We 11:00-14:00' },
      { ...STOPS.jacksonSquare, when: 'Th-Sa 17:00-21:00' },
    ],
  },
  {
    name: 'Tacos La Luciérnaga',
    neighborhood: 'St. Roch',
    tags: ['tacos', 'late night'],
    photos: ['tacos', 'truck'],
    menus: ['tacos'],
    popups: [{ ...STOPS.frenchmen, when: 'Th-Su 21:00-03:00' }],
  },
  {
    name: 'Bánh Mì Bateau',
    neighborhood: 'Bywater',
    tags: ['banh mi', 'vietnamese'],
    photos: ['truck', 'poboy'],
    popups: [
      { ...STOPS.medicalCenter, when: 'Tu,Th 11:00-14:30' },
      { ...STOPS.armstrongPark, when: 'Fr,Su 16:00-20:00' },
    ],
  },
  {
    name: 'Snowdrift Sno-Balls',
    neighborhood: 'Seventh Ward',
    tags: ['sno-balls', 'dessert'],
    popups: [{ ...STOPS.crescentPark, when: 'Sa,Su 12:00-18:00' }],
  },
  {
    name: 'Biscuit Caboose',
    neighborhood: 'Central City',
    tags: ['breakfast', 'biscuits'],
    photos: ['truck'],
    popups: [{ ...STOPS.canalFoot, when: 'Mo,We,Fr 06:30-10:30' }],
  },
  {
    name: 'Pecan Smoke Wagon',
    neighborhood: 'Lower Garden District',
    tags: ['barbecue', 'brisket'],
    photos: ['truck'],
    popups: [{ ...STOPS.coliseumSquare, when: 'Tu,Fr 17:00-21:30' }],
  },
];

export const POPUP_BUSINESSES = [
  {
    name: 'Bayou Boil Club',
    neighborhood: 'Bywater',
    tags: ['crawfish', 'boil'],
    photos: ['crawfish'],
    popups: [{ ...STOPS.crescentPark, when: 'Sa 13:00-17:00' }],
    events: [
      {
        title: 'Crawfish boil',
        type: 'other',
        when: 'Sa 13:00-17:00',
        cover: 25,
        location: STOPS.crescentPark,
        description: 'All you can peel, with corn, sausage and mushrooms. We boil until the sacks run out.',
      },
    ],
  },
  {
    name: 'Dumpling Krewe',
    neighborhood: 'Marigny',
    tags: ['dumplings', 'noodles'],
    photos: ['noodles'],
    popups: [{ ...STOPS.cabriniPark, when: 'Mo,Fr 18:00-22:00' }],
  },
  {
    name: 'Brackish Oyster Cart',
    neighborhood: 'French Quarter',
    tags: ['oysters'],
    photos: ['oysters'],
    popups: [{ ...STOPS.conti, when: 'We,Sa 17:00-22:00' }],
  },
  {
    name: 'Midnight Praline Society',
    neighborhood: 'Marigny',
    tags: ['pralines', 'dessert'],
    popups: [{ ...STOPS.jacksonSquare, when: 'Fr,Sa 21:30-01:00' }],
  },
];
