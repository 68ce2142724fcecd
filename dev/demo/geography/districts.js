// A simplified central New Orleans. Each district is a quadrilateral with its own street grid.
// Adjacent districts share corners, so the grid fans out around the river's bend.

const CORNERS = {
  canalRiver: [29.9523, -90.067],
  canalMiddle: [29.9559, -90.0721],
  canalBack: [29.963, -90.0822],
  esplanadeRiver: [29.9619, -90.0581],
  esplanadeMiddle: [29.9654, -90.0632],
  esplanadeBack: [29.9725, -90.0733],
  elysianRiver: [29.9624, -90.0562],
  elysianMiddle: [29.9684, -90.0572],
  elysianBack: [29.9792, -90.0592],
  pressRiver: [29.9624, -90.047],
  pressMiddle: [29.9683, -90.046],
  pressBack: [29.9792, -90.0445],
  polandRiver: [29.9587, -90.0335],
  polandMiddle: [29.9645, -90.0315],
  polandBack: [29.975, -90.0285],
  juliaRiver: [29.9452, -90.0652],
  juliaMiddle: [29.9478, -90.0752],
  juliaBack: [29.9545, -90.0885],
  calliopeRiver: [29.9392, -90.0645],
  calliopeMiddle: [29.9425, -90.0775],
  calliopeBack: [29.9492, -90.0915],
  jacksonRiver: [29.9268, -90.0695],
  jacksonMiddle: [29.9335, -90.0832],
  jacksonBack: [29.9402, -90.0968],
  algiersNorthWest: [29.9536, -90.0542],
  algiersNorthEast: [29.9536, -90.0462],
  algiersSouthEast: [29.9432, -90.0442],
  algiersSouthWest: [29.9432, -90.0536],
};

/** Splits a comma-separated list. A name without a suffix is a "St". */
function parseStreetNames(text) {
  return text.split(/,\s+/).map((name) => (/ (Ave|Blvd)$/.test(name) ? name : `${name} St`));
}

const BACK_STREETS = `Treme, Marais, N Villere, N Robertson, N Claiborne Ave, N Derbigny, N Roman, N Prieur, N Johnson,
  N Galvez, N Miro, N Tonti`;

// Each band lists the streets that run along the river, nearest first, and the house number at which
// its cross streets start.
const BANDS = {
  quarter: { streets: 'Decatur, Chartres, Royal, Bourbon, Dauphine, Burgundy, N Rampart', crossNumber: 500 },
  quarterBack: { streets: `N Rampart, ${BACK_STREETS}`, crossNumber: 1100 },
  downriver: { streets: 'Decatur, Chartres, Royal, Dauphine, Burgundy, N Rampart, St Claude Ave', crossNumber: 500 },
  downriverBack: { streets: `St Claude Ave, ${BACK_STREETS}`, crossNumber: 1100 },
  upriver: {
    streets: 'S Peters, Tchoupitoulas, Constance, Magazine, Camp, St Charles Ave, Carondelet, Baronne, S Rampart',
    crossNumber: 300,
  },
  upriverBack: {
    streets: `S Rampart, Loyola Ave, S Liberty, LaSalle, Freret, S Robertson, S Claiborne Ave, S Derbigny, S Roman,
      S Prieur, S Johnson, S Galvez, S Miro`,
    crossNumber: 1100,
  },
  algiers: {
    streets: 'Patterson, Delaronde, Pelican Ave, Alix, Eliza, Evelina, Opelousas Ave, Slidell, Homer, Newton',
    crossNumber: 100,
  },
};

// Each sector lists its cross streets, starting nearest to Canal St, and the house number at which the
// streets along the river enter it.
const SECTORS = {
  quarter: {
    edges: ['canal', 'esplanade'],
    streets: `Canal, Iberville, Bienville, Conti, St Louis, Toulouse, St Peter, St Ann, Dumaine, St Philip,
      Ursulines, Governor Nicholls, Barracks, Esplanade Ave`,
    longNumber: 100,
  },
  triangle: {
    edges: ['esplanade', 'elysian'],
    streets: 'Esplanade Ave, Kerlerec, Touro, Frenchmen, Elysian Fields Ave',
    longNumber: 1800,
  },
  triangleBack: {
    edges: ['esplanade', 'elysian'],
    streets: 'Esplanade Ave, Columbus, Kerlerec, Laharpe, Touro, Annette, Frenchmen, Pauger, Elysian Fields Ave',
    longNumber: 1400,
  },
  marigny: {
    edges: ['elysian', 'press'],
    streets: 'Elysian Fields Ave, Marigny, Mandeville, Spain, St Roch, Music, Franklin Ave, Port, St Ferdinand, Press',
    longNumber: 2200,
  },
  bywater: {
    edges: ['press', 'poland'],
    streets: `Press, Montegut, Clouet, Louisa, Piety, Desire, Gallier, Congress, Independence, Pauline, Alvar,
      Mazant, France, Poland Ave`,
    longNumber: 3100,
  },
  downtown: {
    edges: ['canal', 'julia'],
    streets: 'Canal, Common, Gravier, Perdido, Poydras, Lafayette, Girod, Julia',
    longNumber: 100,
  },
  warehouse: {
    edges: ['julia', 'calliope'],
    streets: 'Julia, St Joseph, Howard, Poeyfarre, Calliope',
    longNumber: 800,
  },
  garden: {
    edges: ['calliope', 'jackson'],
    streets: `Calliope, Erato, Thalia, Melpomene, Terpsichore, Euterpe, Race, Felicity, St Mary, St Andrew, Josephine,
      Jackson Ave`,
    longNumber: 1200,
  },
};

/** `corners` are `[lat, lng]`: the start and end of the first long street, then the end and start of the last. */
function buildDistrict(neighborhood, band, sector, corners) {
  return {
    neighborhood,
    corners: corners.map((cornerName) => CORNERS[cornerName]),
    longStreets: parseStreetNames(band.streets),
    crossStreets: parseStreetNames(sector.streets),
    firstLongNumber: sector.longNumber,
    firstCrossNumber: band.crossNumber,
  };
}

function buildRiverDistrict(neighborhood, band, sector) {
  const [start, end] = sector.edges;
  return buildDistrict(neighborhood, band, sector, [`${start}River`, `${end}River`, `${end}Middle`, `${start}Middle`]);
}

function buildBackDistrict(neighborhood, band, sector) {
  const [start, end] = sector.edges;
  return buildDistrict(neighborhood, band, sector, [`${start}Middle`, `${end}Middle`, `${end}Back`, `${start}Back`]);
}

export const DISTRICTS = [
  buildRiverDistrict('French Quarter', BANDS.quarter, SECTORS.quarter),
  buildBackDistrict('Treme', BANDS.quarterBack, SECTORS.quarter),
  buildRiverDistrict('Marigny', BANDS.downriver, SECTORS.marigny),
  buildRiverDistrict('Marigny', BANDS.downriver, SECTORS.triangle),
  buildRiverDistrict('Bywater', BANDS.downriver, SECTORS.bywater),
  buildBackDistrict('Seventh Ward', BANDS.downriverBack, SECTORS.triangleBack),
  buildBackDistrict('St. Roch', BANDS.downriverBack, SECTORS.marigny),
  buildBackDistrict('St. Claude', BANDS.downriverBack, SECTORS.bywater),
  buildRiverDistrict('Central Business District', BANDS.upriver, SECTORS.downtown),
  buildBackDistrict('Tulane-Gravier', BANDS.upriverBack, SECTORS.downtown),
  buildRiverDistrict('Warehouse District', BANDS.upriver, SECTORS.warehouse),
  buildRiverDistrict('Lower Garden District', BANDS.upriver, SECTORS.garden),
  buildBackDistrict('Central City', BANDS.upriverBack, SECTORS.garden),
  buildBackDistrict('Central City', BANDS.upriverBack, SECTORS.warehouse),
  buildDistrict(
    'Algiers Point',
    BANDS.algiers,
    { streets: 'Powder, Bouny, Seguin, Bermuda, Verret, Olivier, Vallette, Belleville', longNumber: 100 },
    ['algiersNorthWest', 'algiersNorthEast', 'algiersSouthEast', 'algiersSouthWest'],
  ),
];
