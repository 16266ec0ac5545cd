import { loadCompositions } from '@/scripts/pictures/load-compositions';
import { createTemporaryProject, type TemporaryProject } from './temporary-project';

const arrow = { id: 'arrow', template: 'thing', source: 'mark:arrow' };

let project: TemporaryProject;

beforeEach(() => {
  project = createTemporaryProject();
});

afterEach(() => {
  project.deleteFiles();
});

test('rejects a duplicate id and names both files', () => {
  const filePaths = [
    project.writeCompositions('first.json', [arrow]),
    project.writeCompositions('second.json', [arrow]),
  ];

  expect(() => loadCompositions(filePaths)).toThrow(
    /Duplicate composition id "arrow" in .*first\.json and .*second\.json/,
  );
});

test('rejects an unknown field in a nested layer and names the composition and the field', () => {
  const person = { source: 'person:boy', heldLayers: [{ source: 'mark:arrow', size: 2 }] };
  const filePath = project.writeCompositions('topic.json', [{ id: 'scene', layers: [person] }]);

  expect(() => loadCompositions([filePath])).toThrow(/Composition "scene".*"size"/s);
});

test('rejects a template that has no subject', () => {
  const filePath = project.writeCompositions('topic.json', [{ id: 'empty', template: 'seeing' }]);

  expect(() => loadCompositions([filePath])).toThrow('exactly one of "source" and "layers"');
});
