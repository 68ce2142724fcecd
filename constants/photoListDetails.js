/** By a photo's `purpose`, how the owner's screen presents its list. */
export const PHOTO_LIST_DETAILS = {
  gallery: {
    title: 'Photos',
    sectionTitle: 'Gallery',
    noun: 'photo',
    tileLabel: 'Photo',
    aspectRatio: 1,
    getBadge: (index) => (index === 0 ? 'Cover' : null),
    moveFirstLabel: 'Make cover',
    hint: 'The cover shows on the map and at the top of your page. Tap a photo to move or delete it.',
    emptyState: {
      icon: 'images',
      title: 'Show people your place',
      message: 'Add the room, the patio and what you’re known for. The first photo is your cover.',
    },
  },
  menu: {
    title: 'Menu',
    sectionTitle: 'Pages',
    noun: 'page',
    tileLabel: 'Page',
    aspectRatio: 3 / 4,
    getBadge: (index) => `Page ${index + 1}`,
    moveFirstLabel: 'Make first',
    hint: 'People swipe through the pages in this order. Tap one to move or delete it.',
    emptyState: {
      icon: 'reader',
      title: 'Put your menu on your page',
      message: 'Add a photo of each page, flat and in good light, or link to a PDF.',
    },
  },
};
