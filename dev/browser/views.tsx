import type { ChangeEvent, SyntheticEvent } from 'react';

import type { DatePickerProps, HtmlPreviewProps } from '@/services/device/types';

export function DatePicker(props: DatePickerProps) {
  // A native picker offers no date outside its range.
  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    if (!target.validity.valid) return;
    props.onChange(target.value);
    props.onClose();
  }

  return (
    <input
      type="date"
      required
      data-testid="date-picker"
      aria-label={props.accessibilityLabel}
      lang={props.locale}
      defaultValue={props.value}
      min={props.minimumDate}
      max={props.maximumDate}
      onChange={handleChange}
      style={{
        height: 48,
        padding: '0 12px',
        border: '1px solid gray',
        borderRadius: 12,
        font: '16px Roboto, system-ui',
      }}
    />
  );
}

/** A phone's web view scales the width of the viewport tag to fit. A frame ignores that tag. */
function fitViewport({ currentTarget: frame }: SyntheticEvent<HTMLIFrameElement>): void {
  const viewport = frame.contentDocument?.querySelector('meta[name=viewport]')?.getAttribute('content');
  const [, width] = /width=(\d+)/.exec(viewport ?? '') ?? [];
  if (width)
    frame.contentDocument?.documentElement.style.setProperty('zoom', `${frame.clientWidth / Number(width)}`);
}

export function HtmlPreview({ html, accessibilityLabel }: HtmlPreviewProps) {
  return (
    <iframe
      title={accessibilityLabel}
      srcDoc={html}
      onLoad={fitViewport}
      style={{ flex: 1, width: '100%', border: 0, background: 'white' }}
    />
  );
}
