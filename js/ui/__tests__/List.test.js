import {screen} from '@testing-library/react-native';
import {renderComponent} from '../../../test/support/renderComponent';
import {List} from '../lists/List';
import {Text} from '../Text';

function buildList(ids) {
  return <List data={ids.map(id => ({id}))} renderItem={({item}) => <Text>{item.id}</Text>} />;
}

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

it('ignores the late layout event of a row that was removed', async () => {
  await renderComponent(buildList(['first', 'second']));
  const handleLayout = findLayoutHandler(await screen.findByText('second'));

  await screen.rerenderAsync(buildList(['first']));

  expect(() => handleLayout({nativeEvent: {layout: {width: 400, height: 100}}})).not.toThrow();
});
