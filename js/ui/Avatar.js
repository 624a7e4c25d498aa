import {IconCircle} from './IconCircle';
import {Text} from './Text';

function getInitials(name) {
  const [firstName, ...otherNames] = name.replace(/^Dr[ae]?\.?\s+/i, '').split(/\s+/);
  return [firstName, ...otherNames.slice(-1)].map(part => [...part][0]).join('');
}

export function Avatar({name, size = 40}) {
  return (
    <IconCircle size={size}>
      <Text variant={size > 48 ? 'title' : 'bodyStrong'} color="progress" allowFontScaling={false}>
        {getInitials(name).toUpperCase()}
      </Text>
    </IconCircle>
  );
}
