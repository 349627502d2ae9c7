export { UnknownLinkPage as default } from "@/pages/UnknownLinkPage";
