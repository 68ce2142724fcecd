// A 96 × 72 JPEG of a sunset.
const SAMPLE_BASE64 =
  '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCABIAGADASIAAhEBAxEB/8QAGwABAQADAQEBAAAAAAAAAAAABQABBAYDBwL/xAAlEAABAwQCAgMAAwAAAAAAAAAAARETAgMEYRQhBTESIjJBQlL/xAAaAQACAwEBAAAAAAAAAAAAAAAABQIDBAEG/8QAIBEAAgICAgIDAAAAAAAAAAAAAAECAxMUBBESMUFRYf/aAAwDAQACEQMRAD8A+QwlCIQ6KHR7HMNNcPhKEQh0UOgzBrh8JQiEOih0GYNcPhKEQh0UOgzBrh8JQiEOih0GYNcPhKEQh0UOgzBriMJQiMRRCrMO9cOhKERiKIMwa4dCUIjEetrEW4vro47+vYYAmHRnjr/lTpbHjH/qbVPi+vyUy5sURdSRyC2FT2hiE6274zr8h9/x609oh2PMjIFSmBQlCJLYVFZUMRFuYlriMOih0JcfRcfQp2F9jnEg2HRQ6EuPouPoNhfYYkaFrG+daIwzhYLt0ZwsXtOjosDE9dGW/lfCZRbFRPDF8e6J0b9PjOvyN4GEionQza8c9PoXy5DYrstUWcNf8ayfkIzMBn6Po+ZgJSi9HPZ+IiP0ShyGmWU2KR87zMNlVUQ0odHXZ+L76BbmM1a9DOrlJr2M64KSFuPouPoY4+i4+jzG/wDp3zB+PouPoY4+i4+g3/0PM1MOwzdD+DaRGNLHssoti0sxXLl+TMt77G/H0IjHSYqW4/scziV/FhK3ktT7JRvQlvrcmenkaaVdjmfIW0VxvIvfJFCMvtyMr0i7jxcTmc2y7g13H+/o6fJtu4dXjvUvR2HM8fkc1S6Qxx9Fx9ER5fNMq7ZcfRcfREGaYdszTYZfRtWqGIiUbpEZPtG5aVj3StWIjRG6RllFH4rqdDVuo5ERndIlBJGndtP/AAeXH0RFDukaUz//2Q==';

export const SAMPLE_PHOTO = { uri: `data:image/jpeg;base64,${SAMPLE_BASE64}`, base64: SAMPLE_BASE64 };

/** Picks one sample photo, or those given to `setSelection`. An empty selection is a cancellation. */
export function createFakePhotoPicker() {
  let selection = [SAMPLE_PHOTO];
  return {
    pickPhotos: async ({ maxCount }) => selection.slice(0, maxCount),
    setSelection(photos) {
      selection = photos;
    },
  };
}
