import { existsSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { POSITION_COLUMNS, readCsvTable, requiredCellSchema } from '../../scripts/cityImport/csvTable.js';
import { readJsonFile } from '../../scripts/cityImport/inputFiles.js';
import { formatRejection } from '../../scripts/cityImport/locatedRows.js';
import { buildDemoBaseMapFeatures } from './geography/baseMapFeatures.js';
import { DEMO_CITY } from './geography/demoCity.js';

const FILE_NAMES_BY_LAYER = { park: 'parks.geojson', water: 'water.geojson', street: 'streets.geojson' };
const LABEL_FILE_NAME = 'street_labels.csv';
const MAJOR_ROAD_CLASSES = ['freeway', 'arterial'];

const layerSchema = z.object({ features: z.array(z.looseObject({})) });

const labelRowSchema = z.object({
  name: requiredCellSchema,
  ...POSITION_COLUMNS,
  angle_degrees: z.coerce.number().default(0),
});

async function readLayer(filePath, layer) {
  if (!existsSync(filePath)) return [];
  const { features } = await readJsonFile(filePath, layerSchema);
  return features.map(({ geometry, properties }) => {
    const roadClass = MAJOR_ROAD_CLASSES.includes(properties?.road_class) ? 'major' : 'minor';
    return { type: 'Feature', properties: layer === 'street' ? { layer, roadClass } : { layer }, geometry };
  });
}

async function readLabels(filePath) {
  if (!existsSync(filePath)) return [];
  const { rows, rejections } = await readCsvTable(filePath, labelRowSchema);
  for (const rejection of rejections) console.warn(`Rejected ${formatRejection(rejection)}`);
  return rows.map(({ record }) => ({
    type: 'Feature',
    properties: { layer: 'label', name: record.name, angleDegrees: record.angle_degrees },
    geometry: { type: 'Point', coordinates: [record.lng, record.lat] },
  }));
}

/** Resolves to the base map of the city in `directory`, with the demo's unless that city's own replaces it. */
export async function readCityBaseMapFeatures(directory, cityId) {
  const layers = await Promise.all([
    ...Object.entries(FILE_NAMES_BY_LAYER).map(([layer, fileName]) => readLayer(path.join(directory, fileName), layer)),
    readLabels(path.join(directory, LABEL_FILE_NAME)),
  ]);
  const features = layers.flat();
  return cityId === DEMO_CITY.id && features.length > 0 ? features : [...buildDemoBaseMapFeatures(), ...features];
}
