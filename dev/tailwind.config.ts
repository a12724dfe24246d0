// NativeWind runs the Tailwind CLI, which reads its configuration from the working directory.
export { default } from "@meantime/mobile/tailwind.config";
