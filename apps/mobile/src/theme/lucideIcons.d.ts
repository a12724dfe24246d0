// The package ships types for its root only, and the root import bundles every icon.
declare module "@lucide/icons/icons/*" {
  const icon: import("@lucide/icons").LucideIconData;
  export default icon;
}
