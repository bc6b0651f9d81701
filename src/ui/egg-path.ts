/** The outline of an egg in a 24 by 30 view box. */
export const EGG_PATH =
  'M12 1.5C6.8 1.5 2 11.2 2 18.2 2 24.4 6.4 28.5 12 28.5s10-4.1 10-10.3C22 11.2 17.2 1.5 12 1.5Z';
export const EGG_VIEW_BOX = { width: 24, height: 30 };
