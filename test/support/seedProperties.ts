import { configureGlobal } from "fast-check";

// Every run tries the same cases, so a failure can always be repeated.
configureGlobal({ seed: 20250719 });
