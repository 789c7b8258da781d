// Package httpapi serves the catalogue over HTTP, as api/openapi.yaml specifies.
package httpapi

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../api/openapi.yaml
