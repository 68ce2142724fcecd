// TODO
export const previewMaps = {};
