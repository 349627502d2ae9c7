import type { Provider } from "../api/providerPage";

export const PROVIDER_NAMES: Record<Provider, string> = { google: "Google", apple: "Apple" };

export function describeReturnError(provider: Provider, error: string | undefined) {
  const name = PROVIDER_NAMES[provider];
  switch (error) {
    case "unverified_email":
      return {
        title: `${name} cannot confirm that email`,
        message: "Choose another account, or sign in with an emailed code.",
      };
    case "expired":
      return { title: "That sign-in has expired", message: `Continue with ${name} again.` };
    default:
      return {
        title: `Sign-in with ${name} is unavailable`,
        message: "Try again, or sign in with an emailed code.",
      };
  }
}
