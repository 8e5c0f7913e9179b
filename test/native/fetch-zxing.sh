#!/usr/bin/env bash
# Unpacks Debian's build of ZXing into .cache/zxing, with the C library that it needs. The system is not changed.
set -euo pipefail
VERSION=3.1.1
SUITE=forky
root=$PWD/.cache/zxing
[ -f "$root/$VERSION" ] && exit 0

mirror=$(apt-get indextargets --no-release-info --format '$(REPO_URI)' | grep -m 1 '/debian/$')
rm -rf "$root"
mkdir -p "$root"/apt/{lists/partial,cache,parts}
cd "$root/apt"
echo "deb [signed-by=/usr/share/keyrings/debian-archive-keyring.gpg] $mirror $SUITE main" > sources.list
touch status
private=(-qq -o "Dir::Etc::SourceList=$PWD/sources.list" -o "Dir::Etc::SourceParts=$PWD/parts" -o "Dir::State::Lists=$PWD/lists"
  -o "Dir::State::Status=$PWD/status" -o "Dir::Cache=$PWD/cache" -o APT::Sandbox::User="$(id -un)")
apt-get "${private[@]}" update
apt-get "${private[@]}" download libzxing-dev libzxing4 libc6 libstdc++6 libgcc-s1
[[ $(dpkg-deb --field libzxing-dev_*.deb Version) == "$VERSION"* ]] || { echo "Debian $SUITE no longer has ZXing $VERSION." >&2; exit 1; }
for package in *.deb; do dpkg-deb --extract "$package" "$root"; done
touch "$root/$VERSION"
