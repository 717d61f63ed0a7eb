import { createConfiguredModel } from './configuredModel';

describe('createConfiguredModel', () => {
  it('returns null when neither an address nor a model is set', () => {
    expect(createConfiguredModel({ LANGUAGE_MODEL_API_KEY: 'unused' })).toBeNull();
  });

  it('accepts a configuration without a key', () => {
    const environment = {
      LANGUAGE_MODEL_BASE_URL: 'http://127.0.0.1/v1',
      LANGUAGE_MODEL_NAME: 'm',
    };

    expect(createConfiguredModel(environment)).not.toBeNull();
  });

  it('names each missing or invalid setting', () => {
    expect(() => createConfiguredModel({ LANGUAGE_MODEL_BASE_URL: 'not a URL' })).toThrow(
      'LANGUAGE_MODEL_BASE_URL, LANGUAGE_MODEL_NAME',
    );
  });
});
