#!/bin/sh
# Renders the SVG files of this directory into pictures.json as base64 JPEGs, which load alike in Node, a
# browser and Hermes. Needs rsvg-convert and ImageMagick.
set -eu
cd "$(dirname "$0")"
separator='{'
for source in *.svg; do
  jpeg=$(rsvg-convert --width 800 "$source" | convert - -strip -quality 62 jpeg:- | base64 | tr -d '\n')
  printf '%s\n  "%s": "%s"' "$separator" "${source%.svg}" "$jpeg"
  separator=','
done >pictures.json
printf '\n}\n' >>pictures.json
