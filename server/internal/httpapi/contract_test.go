package httpapi_test

import (
	"encoding/json"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoistline/server/internal/manual/manualtest"
)

type contract struct {
	document *openapi3.T
	router   routers.Router
}

func TestMain(m *testing.M) {
	openapi3filter.RegisterBodyDecoder("application/pdf", openapi3filter.FileBodyDecoder)
	openapi3filter.RegisterBodyDecoder("multipart/byteranges", openapi3filter.FileBodyDecoder)
	m.Run()
}

func loadContract(t *testing.T) *contract {
	t.Helper()
	document, err := openapi3.NewLoader().LoadFromFile("../../api/openapi.yaml")
	require.NoError(t, err)
	require.NoError(t, document.Validate(t.Context()))
	router, err := gorillamux.NewRouter(document)
	require.NoError(t, err)
	return &contract{document: document, router: router}
}

// validateResponse requires the Error schema for a request that matches no operation.
func (c *contract) validateResponse(request *http.Request, actual response) error {
	route, pathParameters, err := c.router.FindRoute(request)
	if err != nil {
		var body any
		if err := json.Unmarshal(actual.body, &body); err != nil {
			return err
		}
		return c.document.Components.Schemas["Error"].Value.VisitJSON(body)
	}

	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route},
		Status:                 actual.status,
		Header:                 actual.header,
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	}
	return openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(actual.body))
}

func TestContractValidationDetectsAnInvalidResponse(t *testing.T) {
	t.Parallel()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, listPath, nil)
	require.NoError(t, err)

	err = loadContract(t).validateResponse(request, response{
		status: http.StatusOK,
		header: http.Header{"Content-Type": {"application/json"}},
		body:   []byte(`{"manuals": null}`),
	})

	assert.ErrorContains(t, err, "doesn't match schema")
}

func TestContractAllowsTheLongestFieldsThatPublishAllows(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	driveModel := strings.Repeat("Ü", 64)
	publication := manualtest.NewPublication(strings.Repeat("k", 100), strings.Repeat("ä", 64), driveModel)
	publication.Title = strings.Repeat("説", 200)
	require.NoError(t, publication.Validate())
	server.publishManual(t, publication, manualtest.BuildPDF("guide", 100))

	assert.Contains(t, string(server.sendGet(t, "/manuals?driveModel="+url.QueryEscape(driveModel)).body), publication.Title)
	assert.Contains(t, string(server.sendGet(t, "/drive-models").body), driveModel)
}
