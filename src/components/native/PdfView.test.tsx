import { act, render, screen } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';

import { PdfView } from './PdfView';

// The library needs its native view at import time.
jest.mock('react-native-pdf', () => {
  const { Component } = jest.requireActual('react');
  return class FakePdf extends Component {
    setPage = jest.fn();
    render = () => null;
  };
});

function createView(page, height = 700) {
  const props = { width: 390, height, onPageChange() {}, onError() {} };
  return <PdfView uri="file:///manual.pdf" page={page} {...props} />;
}

const getPdf = () => screen.UNSAFE_getByType(Pdf);

it('jumps to a requested page without changing the prop that reloads the document', () => {
  render(createView(3));
  screen.rerender(createView(40));
  expect(getPdf().instance.setPage.mock.calls).toEqual([[40]]);
  expect(getPdf().props.page).toBe(3);
});

it('does not jump to the page that the user has scrolled into', () => {
  render(createView(3));
  act(() => getPdf().props.onPageChanged(4, 120));
  screen.rerender(createView(4));
  expect(getPdf().instance.setPage).not.toHaveBeenCalled();
});

it('jumps back before the library has reported the previous jump', () => {
  render(createView(3));
  screen.rerender(createView(4));
  screen.rerender(createView(3));
  expect(getPdf().instance.setPage.mock.calls).toEqual([[4], [3]]);
});

it('reloads at the current page when its height changes', () => {
  render(createView(3));
  screen.rerender(createView(40));
  screen.rerender(createView(40, 640));
  expect(getPdf().props.page).toBe(40);
});
