export { default } from "../common/jest.config.js";
