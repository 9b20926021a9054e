interface Props<Option> {
  label: string;
  options: readonly Option[];
  selectedOption: Option;
  formatOption: (option: Option) => string;
  onSelect: (option: Option) => void;
}

export function SegmentedControl<Option>(props: Props<Option>) {
  return (
    <div role="group" aria-label={props.label} className="segmented-control">
      {props.options.map(option => (
        <button
          key={props.formatOption(option)}
          aria-pressed={option === props.selectedOption}
          onClick={() => props.onSelect(option)}
        >
          {props.formatOption(option)}
        </button>
      ))}
    </div>
  );
}
