import appState from './appState';
import defineBackgroundTask from './backgroundTask';
import camera from './camera';
import clock from './clock';
import readConfig, { readBuildFeatures } from './config';
import connectivity from './connectivity';
import createCrashReporter from './crashReporter';
import cryptoAdapter from './crypto';
import dateTimePicker from './dateTimePicker';
import documentPicker from './documentPicker';
import exactAlarms from './exactAlarms';
import http from './http';
import { preferenceStorage, secureStorage } from './keyValueStorage';
import location from './location';
import createMap from './map';
import photoFiles from './photoFiles';
import pushGateway from './pushGateway';
import sharing from './sharing';
import sqlite from './sqlite';
import system from './system';
import tcpSocket from './tcpSocket';

/** Builds the device's adapters, whose contracts docs/adapters.md states. */
export default function createAdapters({ onBackgroundTask }) {
  const buildFeatures = readBuildFeatures();
  const crashReporter = createCrashReporter(buildFeatures);
  return {
    config: readConfig(),
    http,
    clock,
    crypto: cryptoAdapter,
    sqlite,
    secureStorage,
    preferenceStorage,
    connectivity,
    appState,
    system,
    camera,
    photoFiles,
    location,
    map: createMap(buildFeatures),
    dateTimePicker,
    tcpSocket,
    pushGateway,
    exactAlarms,
    backgroundTask: defineBackgroundTask(onBackgroundTask, crashReporter),
    sharing,
    documentPicker,
    crashReporter,
  };
}
