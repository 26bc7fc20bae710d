import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { openScreen, renderApp } from '../../test/renderApp';

// Chromium accepts the styles that these tests rule out. LOOK.md lists their effect on Android.

jest.useFakeTimers();

function getStyle(node) {
  return StyleSheet.flatten(node.props.style) ?? {};
}

function getChildren(node) {
  return (node.children ?? []).filter(child => typeof child !== 'string');
}

function listDescendants(node) {
  return getChildren(node).flatMap(child => [child, ...listDescendants(child)]);
}

function findNodes(predicate) {
  const nodes = listDescendants(screen.toJSON()).filter(predicate);
  expect(nodes).not.toHaveLength(0);
  return nodes;
}

beforeEach(() => renderApp());

test('a button has no growing child', async () => {
  await openScreen('My words');
  const children = findNodes(node => node.props.role === 'button').flatMap(
    getChildren,
  );
  expect(children.map(getStyle).filter(style => style.flexGrow)).toEqual([]);
});

test('a segmented control beside its title has no growing child', async () => {
  await openScreen('Settings');
  expect(getStyle(screen.getByLabelText('M')).flexGrow).toBeUndefined();
});

test('the only growing child of a wrapping row does not also shrink', async () => {
  await openScreen('Settings');
  const soleChildStyles = findNodes(node => getStyle(node).flexWrap === 'wrap')
    .map(row =>
      getChildren(row)
        .map(getStyle)
        .filter(style => style.flexGrow),
    )
    .filter(styles => styles.length === 1)
    .flat();
  expect(soleChildStyles.filter(style => style.flexShrink)).toEqual([]);
});

test('the Try it field is outside the layout flow of its card', async () => {
  await openScreen('Try it');
  const [parent] = findNodes(node =>
    getChildren(node).some(child => child.props.nestedScrollEnabled),
  );
  expect(getStyle(parent).position).toBe('absolute');
});
