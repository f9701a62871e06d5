import { useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import type { DatePickerProps } from '../../src/device/device';

interface PromptProps extends Omit<DatePickerProps, 'mode'> {
  mode: DatePickerProps['mode'] | 'email';
}

const showModal = (dialog: HTMLDialogElement | null): void => dialog?.showModal();

/** A system dialog that asks for one value: the date picker, and the identity provider's page. */
export const Prompt = (props: PromptProps): ReactElement => {
  const [value, setValue] = useState(props.value);
  return createPortal(
    <dialog
      ref={showModal}
      className="prompt"
      aria-label={props.title}
      onCancel={props.onCancel}
      // React would carry these out of the portal, to the control that opened it.
      onClick={event => event.stopPropagation()}
      onKeyDown={event => event.stopPropagation()}
    >
      <form
        onSubmit={event => {
          event.preventDefault();
          props.onPick(value);
        }}
      >
        <label>
          {props.title}
          <input
            required
            type={props.mode}
            min={props.mode === 'date' ? props.earliestDate : undefined}
            value={value}
            onChange={event => setValue(event.target.value)}
          />
        </label>
        <button type="button" onClick={props.onCancel}>
          {props.cancelLabel}
        </button>
        <button type="submit">{props.confirmLabel}</button>
      </form>
    </dialog>,
    document.body,
  );
};
