import type { ListedPackage } from './packageList';
import { createPackageSearch } from './packageSearch';

const searchPackages = createPackageSearch([
  { nickname: 'Café grinder', trackingNumber: '1Z999AA10123456784' },
  { nickname: null, trackingNumber: '770000123455' },
] as ListedPackage[]);

it.each(['GRINDER cafe', '6784', '1z 999 aa1', 'https://www.ups.com/track?tracknum=1Z999AA10123456784'])(
  'finds one package for %j',
  (query) => {
    expect(searchPackages(query)).toMatchObject([{ nickname: 'Café grinder' }]);
  },
);

it('returns every package for a blank query', () => {
  expect(searchPackages(' ')).toHaveLength(2);
});
