export { SignInReturnPage as default } from "@/pages/SignInReturnPage";
