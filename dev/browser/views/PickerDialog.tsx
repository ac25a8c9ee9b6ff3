import { useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { cssVariables, paletteFor } from '@shiftlark/core/theme/palette';
import type { PickerProps } from '../../../app/device';
import './picker-dialog.css';

function openAsModal(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function PickerDialog(props: PickerProps): ReactElement {
  const [value, setValue] = useState(props.value);
  const colorScheme = props.dark ? 'dark' : 'light';
  return createPortal(
    <dialog
      ref={openAsModal}
      className="picker-dialog"
      style={{ ...cssVariables(paletteFor(colorScheme)), colorScheme }}
      onClose={() => props.onClose()}
    >
      <form
        onSubmit={(event) => {
          event.preventDefault();
          props.onPick(value);
          props.onClose();
        }}
      >
        <label>
          {props.label}
          <input type={props.mode} required value={value} onChange={({ target }) => setValue(target.value)} />
        </label>
        <footer>
          <button type="button" onClick={() => props.onClose()}>
            {props.words.cancel}
          </button>
          <button type="submit">{props.words.confirm}</button>
        </footer>
      </form>
    </dialog>,
    document.body,
  );
}
