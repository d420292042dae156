#!/usr/bin/env node
require('../backend/dist/main.js');
