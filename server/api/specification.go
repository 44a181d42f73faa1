// Package api holds the OpenAPI contract and the types and routes generated from it.
package api

import (
	_ "embed"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml

//go:embed openapi.yaml
var specificationFile []byte

// LoadSpecification parses openapi.yaml once. Callers must not modify the result.
var LoadSpecification = sync.OnceValues(func() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromData(specificationFile)
})
