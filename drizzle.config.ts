import { defineConfig } from "drizzle-kit";

export default defineConfig({
  dialect: "sqlite",
  driver: "expo",
  casing: "snake_case",
  schema: "./src/shared/db/schema.ts",
  out: "./src/shared/db/migrations",
});
