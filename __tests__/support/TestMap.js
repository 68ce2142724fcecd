// TODO
export const testMaps = {};
