export type Source = 'camera' | 'photo' | 'created' | 'typed';
