import { useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { LAYOUT_IDS, type LayoutId } from '../src/engine/types';
import { commonStrings } from '../src/localization/strings/common';
import type { SimulatedKeyboardSetup } from './SimulatedKeyboardSetup';

function getKeyboardName(layout: LayoutId | null): string {
  return layout === null
    ? 'Computer keyboard'
    : `Kopou ${commonStrings.en.layoutNames[layout]}`;
}

function showModal(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

interface DialogProps {
  title: string;
  closeLabel: string;
  onClose(): void;
  children: ReactNode;
}

function Dialog({
  title,
  closeLabel,
  onClose,
  children,
}: DialogProps): ReactElement {
  return (
    <dialog ref={showModal} aria-label={title} onClose={onClose}>
      <h2>{title}</h2>
      <p>On a phone, Android shows this screen.</p>
      <form method="dialog">
        {children}
        <button>{closeLabel}</button>
      </form>
    </dialog>
  );
}

interface SystemDialogsProps {
  keyboardSetup: SimulatedKeyboardSetup;
}

/** Stands in for Android's keyboard settings and its input method picker. */
export function SystemDialogs({
  keyboardSetup,
}: SystemDialogsProps): ReactElement {
  const { openDialog, enabledLayouts, defaultLayout } = useSyncExternalStore(
    keyboardSetup.stateListeners.subscribe,
    keyboardSetup.getState,
  );
  const closeDialog = (): void => keyboardSetup.closeDialog();
  return (
    <>
      {openDialog === 'settings' && (
        <Dialog
          title="On-screen keyboards"
          closeLabel="Done"
          onClose={closeDialog}
        >
          {LAYOUT_IDS.map(layout => (
            <label key={layout}>
              <input
                type="checkbox"
                checked={enabledLayouts.includes(layout)}
                onChange={event =>
                  keyboardSetup.setLayoutEnabled(layout, event.target.checked)
                }
              />
              {getKeyboardName(layout)}
            </label>
          ))}
        </Dialog>
      )}
      {openDialog === 'picker' && (
        <Dialog
          title="Choose input method"
          closeLabel="Cancel"
          onClose={closeDialog}
        >
          {[null, ...enabledLayouts].map(layout => (
            <label key={getKeyboardName(layout)}>
              <input
                type="radio"
                checked={defaultLayout === layout}
                onChange={event => {
                  keyboardSetup.setDefaultLayout(layout);
                  event.target.form?.requestSubmit();
                }}
              />
              {getKeyboardName(layout)}
            </label>
          ))}
        </Dialog>
      )}
    </>
  );
}
