import { mapWithYields } from '../mapWithYields';

describe('mapWithYields', () => {
  it('maps each value with its index', async () => {
    expect(await mapWithYields(['a', 'b'], (value, index) => value + index)).toEqual(['a0', 'b1']);
  });

  it('maps no further value after signal is aborted', async () => {
    const controller = new AbortController();
    const mapValue = jest.fn(() => controller.abort());

    const result = mapWithYields(['a', 'b'], mapValue, controller.signal);

    await expect(result).rejects.toMatchObject({ name: 'AbortError' });
    expect(mapValue).toHaveBeenCalledTimes(1);
  });
});
