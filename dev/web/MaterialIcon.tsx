/** @param name The ligature of the icon, such as `directions_walk`. */
export function MaterialIcon({ name }: { name: string }) {
  return <span aria-hidden className="icon" data-ligature={name} />;
}
