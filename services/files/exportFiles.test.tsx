import { getExportFile, removeExportFiles } from './exportFiles';

describe('removeExportFiles', () => {
  it('removes a written export', () => {
    const file = getExportFile('bills.csv');
    file.write('Total\n218');

    removeExportFiles();

    expect(file.exists).toBe(false);
  });

  it('accepts a missing export directory', () => {
    removeExportFiles();

    expect(removeExportFiles).not.toThrow();
  });
});
