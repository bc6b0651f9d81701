// TODO: implement.
export type PrintService = object;
