// Jest has no layout, and FlashList renders no stable window of rows at a height of zero. As in
// FlashList's own Jest setup, importing this file gives its views fixed sizes.
const mockWindowLayout = { x: 0, y: 0, width: 390, height: 800 };

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => mockWindowLayout,
  measureFirstChildLayout: () => mockWindowLayout,
  measureItemLayout: () => ({ ...mockWindowLayout, height: 80 }),
}));
