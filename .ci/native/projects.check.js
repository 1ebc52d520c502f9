const { describe } = require('node:test');

const { checkAndroidProject } = require('./androidProject');
const { checkIosProject } = require('./iosProject');
const { prebuildCopy } = require('./prebuild');

const APPLICATION_ID = 'app.yeartile.dev';

const projectDirectory = prebuildCopy();

describe('the iOS project', () => checkIosProject(projectDirectory, APPLICATION_ID));
describe('the Android project', () => checkAndroidProject(projectDirectory, APPLICATION_ID));
