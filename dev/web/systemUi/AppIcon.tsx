export function AppIcon() {
  return <span aria-hidden className="app-icon" />;
}
