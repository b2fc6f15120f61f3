export * from "./accounts";
export * from "./audit";
export * from "./columns";
export * from "./figures";
export * from "./movements";
export * from "./products";
export * from "./review";
export * from "./sessions";
