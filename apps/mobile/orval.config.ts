import { defineConfig } from "orval";

export default defineConfig({
  cubeslip: {
    input: "../server/openapi.json",
    output: {
      target: "src/shared/api/generated/client.ts",
      client: "axios-functions",
      // Makes each call's last argument, its `Http`, a required one.
      optionsParamRequired: true,
      override: {
        header: () => ["Made from the server's OpenAPI file by `npm run generate`. Do not edit."],
        mutator: { path: "src/shared/api/sendCall.ts", name: "sendCall" },
        // TypeScript allows no optional argument before a required one.
        transformer(call) {
          for (const prop of call.props)
            prop.implementation = prop.implementation.replace("?:", ":");
          return call;
        },
      },
    },
  },
});
