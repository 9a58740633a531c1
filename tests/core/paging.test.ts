import {allItems, insert, paginate, revise} from 'core/paging';
import {seeded} from '../support/history';

const ascending = (first, second) => first - second;

test('back-filling keeps the order, splits full pages and leaves the others alone', () => {
  const random = seeded(3);
  const numbers = Array.from({length: 300}, (_, index) => index * 10);
  let pages = paginate(numbers);
  for (let count = 0; count < 600; count++) {
    const number = random.next() * 700 - 50;
    const before = pages;
    pages = insert(pages, number, ascending);
    numbers.push(number);
    expect(before.filter(page => !pages.includes(page))).toHaveLength(1);
  }
  expect(allItems(pages)).toEqual(numbers.sort(ascending));
  expect(Math.max(...pages.map(page => page.length))).toBeLessThan(128);
});

test('a page that loses its last item goes, and a list with no change stays itself', () => {
  const pages = [[1], [2, 3]];
  expect(revise(pages, number => (number === 1 ? null : number))).toEqual([
    [2, 3],
  ]);
  expect(revise(pages, number => number)).toBe(pages);
});
