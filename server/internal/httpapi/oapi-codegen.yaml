package: httpapi
output: api.gen.go
generate:
  # Not strict-server: its handlers do not receive the request, which
  # http.ServeContent needs for ranges.
  echo5-server: true
  models: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [SHA256]
