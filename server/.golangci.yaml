version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - errorlint
    - exhaustive
    - gocritic
    - nilerr
    - noctx
    - nolintlint
    - revive
    - sloglint
    - testifylint
    - thelper
    - unconvert
    - unparam
    - usestdlibvars
    - usetesting
  settings:
    testifylint:
      # It demands require in goroutines, where only assert may be called.
      disable: [require-error]
  exclusions:
    presets:
      # Close on a file that was only read, and printing to the standard streams.
      - std-error-handling

formatters:
  enable:
    - gofmt
    - goimports
  settings:
    goimports:
      local-prefixes: [hoistline/server]
