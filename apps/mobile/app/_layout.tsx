export { UnexpectedErrorPage as ErrorBoundary } from "@/pages/UnexpectedErrorPage";
export { RootStack as default } from "@/shell/RootStack";
