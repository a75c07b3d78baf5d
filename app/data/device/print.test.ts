import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { exportPdf } from './print';

const mockFiles = new Set<string>();

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  File: class {
    uri: string;
    constructor(...parts: string[]) {
      this.uri = parts.join('/');
    }
    get exists() {
      return mockFiles.has(this.uri);
    }
    delete() {
      mockFiles.delete(this.uri);
    }
    async move(to: { uri: string }) {
      if (mockFiles.has(to.uri)) throw new Error('The destination exists.');
      mockFiles.delete(this.uri);
      mockFiles.add(to.uri);
    }
  },
}));

const page = { name: 'Visit summary A/B', html: '<p>Page</p>', margin: 36 };

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    mockFiles.add('cache/print.pdf');
    return { uri: 'cache/print.pdf', numberOfPages: 1 };
  });
});

it('shares the page as a PDF with a readable name, a second time too', async () => {
  await exportPdf(page);
  await exportPdf(page);

  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ html: page.html }));
  expect(shareAsync).toHaveBeenLastCalledWith(
    'cache/Visit-summary-A-B.pdf',
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
  expect([...mockFiles]).toEqual(['cache/Visit-summary-A-B.pdf']);
});

it('shares nothing when the PDF cannot be made', async () => {
  jest.mocked(printToFileAsync).mockRejectedValue(new Error('No space left.'));

  await expect(exportPdf(page)).rejects.toThrow('No space left.');
  expect(shareAsync).not.toHaveBeenCalled();
});
