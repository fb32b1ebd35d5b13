export * from "./generated/endpoints";
export { api } from "./generated/pagedEndpoints";
