// TODO: implement.
export type AdSlot = object;
