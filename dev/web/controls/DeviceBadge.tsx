export function DeviceBadge({
  id,
  isSelected,
}: {
  id: string;
  isSelected: boolean;
}) {
  return (
    <span aria-hidden className="device-badge" data-selected={isSelected}>
      {id}
    </span>
  );
}
