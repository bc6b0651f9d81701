// TODO: implement.
export type PurchaseService = object;
