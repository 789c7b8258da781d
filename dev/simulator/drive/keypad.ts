import { RefusalError, type Schemas } from '../contract';
import { signalDefinitions } from '../data/signalDefinitions';
import { clampValue, roundTo } from '../numbers';
import type { Drive } from './drive';
import {
  countDigits,
  createDisplay,
  renderEditor,
  renderParameter,
  renderSignal,
  type Display,
} from './keypadDisplay';
import type { ParameterStore } from './parameterStore';

type Key = Schemas['KeypadKey'];

interface MenuItem {
  render(): Display;
  listChildren?(): MenuItem[];
  parameterCode?: string;
}

interface MenuLevel {
  items: MenuItem[];
  index: number;
  parent: MenuLevel | null;
}

interface Edit {
  code: string;
  value: number;
  digitIndex: number;
}

function createMenu(parameters: ParameterStore, drive: Drive): MenuItem[] {
  const listMonitors = () =>
    signalDefinitions.map((signal) => ({
      render: () => renderSignal(signal, drive.getSignals()[signal.id]),
    }));
  const listParameters = (prefix: string) =>
    parameters
      .getParameters()
      .filter(({ code }) => code.startsWith(prefix))
      .map(({ code }) => ({
        render: () => renderParameter(parameters.getParameter(code)),
        parameterCode: code,
      }));
  const listGroups = () => {
    const groups = new Map(
      parameters.getParameters().map(({ code, group }) => [code.slice(0, 3), group]),
    );
    return [...groups].map(([prefix, name]) => ({
      render: () => createDisplay(name, `Group ${prefix}`),
      listChildren: () => listParameters(prefix),
    }));
  };
  return [
    { render: () => createDisplay('Main menu', '> Monitors'), listChildren: listMonitors },
    { render: () => createDisplay('Main menu', '> Parameters'), listChildren: listGroups },
  ];
}

function stepValue(parameter: Schemas['Parameter'], edit: Edit, sign: 1 | -1): number {
  const { options, step, decimals, min, max } = parameter;
  if (options) {
    const index = options.findIndex((option) => option.value === edit.value);
    return options[index + sign]?.value ?? edit.value;
  }
  const increment = Math.max(step, 10 ** (edit.digitIndex - decimals));
  return clampValue(roundTo(edit.value + sign * increment, decimals), min, max);
}

export function createKeypad(parameters: ParameterStore, drive: Drive) {
  const mainMenu: MenuLevel = { items: createMenu(parameters, drive), index: 0, parent: null };
  let level = mainMenu;
  let edit: Edit | null = null;
  let changeCount = 0;

  function getSelectedItem(): MenuItem {
    const item = level.items[level.index];
    if (!item) throw new Error(`The keypad menu has no item at index ${level.index}`);
    return item;
  }

  function getPendingWrite(): Schemas['KeypadPendingWrite'] | null {
    if (!edit) return null;
    const { code, name, unit, decimals, options, value, isSafetyRelevant } =
      parameters.getParameter(edit.code);
    if (value === edit.value) return null;
    return {
      code,
      name,
      unit,
      decimals,
      options,
      oldValue: value,
      newValue: edit.value,
      isSafetyRelevant,
    };
  }

  function getState(): Schemas['KeypadState'] {
    const { render, parameterCode } = getSelectedItem();
    return {
      ...(edit
        ? renderEditor(parameters.getParameter(edit.code), edit.value, edit.digitIndex)
        : render()),
      displayId: `${changeCount}:${parameterCode ? parameters.getValue(parameterCode) : ''}`,
      pendingWrite: getPendingWrite(),
    };
  }

  function openSelectedItem(): void {
    const { listChildren, parameterCode } = getSelectedItem();
    if (listChildren) level = { items: listChildren(), index: 0, parent: level };
    if (!parameterCode) return;
    const { code, value, isReadOnly } = parameters.getParameter(parameterCode);
    if (isReadOnly) throw new RefusalError('READ_ONLY', `${code} is read-only`);
    edit = { code, value, digitIndex: 0 };
  }

  function handleMenuKey(key: Key): void {
    const itemCount = level.items.length;
    if (key === 'down') level = { ...level, index: (level.index + 1) % itemCount };
    if (key === 'up') level = { ...level, index: (level.index + itemCount - 1) % itemCount };
    if (key === 'escape') level = level.parent ?? level;
    if (key === 'enter') openSelectedItem();
  }

  function storePendingWrite(role: Schemas['Role']): void {
    const write = getPendingWrite();
    if (!write) return;
    if (role !== 'technician') {
      throw new RefusalError('FORBIDDEN', `Storing ${write.code} needs the technician role`);
    }
    parameters.writeValue(
      write.code,
      { value: write.newValue, expectedValue: write.oldValue },
      drive.isRunning(),
    );
  }

  function handleEditorKey(key: Key, activeEdit: Edit, role: Schemas['Role']): void {
    const parameter = parameters.getParameter(activeEdit.code);
    if (key === 'up') activeEdit.value = stepValue(parameter, activeEdit, 1);
    if (key === 'down') activeEdit.value = stepValue(parameter, activeEdit, -1);
    if (key === 'left') {
      activeEdit.digitIndex = Math.min(activeEdit.digitIndex + 1, countDigits(parameter) - 1);
    }
    if (key === 'right') activeEdit.digitIndex = Math.max(activeEdit.digitIndex - 1, 0);
    if (key === 'enter') storePendingWrite(role);
    if (key === 'enter' || key === 'escape') edit = null;
  }

  return {
    getState,
    pressKey(
      { key, expectedDisplay }: Schemas['KeypadPress'],
      role: Schemas['Role'],
    ): Schemas['KeypadState'] {
      const { displayId } = getState();
      if (expectedDisplay !== displayId) {
        throw new RefusalError(
          'DISPLAY_CHANGED',
          `displayId is "${displayId}", not expectedDisplay "${expectedDisplay}"`,
        );
      }
      if (edit) handleEditorKey(key, edit, role);
      else handleMenuKey(key);
      changeCount += 1;
      return getState();
    },
    resetMenu(): void {
      level = mainMenu;
      edit = null;
      changeCount += 1;
    },
  };
}
