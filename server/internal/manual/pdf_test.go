package manual_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoistline/server/internal/manual"
)

func validatePDFText(text string) error {
	return manual.ValidatePDF(strings.NewReader(text), int64(len(text)))
}

func TestValidatePDFAcceptsWhatReadersAccept(t *testing.T) {
	body := strings.Repeat("x", 5000)
	testCases := map[string]string{
		"shorter than the marker window": "%PDF-1.4\n%%EOF",
		"CRLF line endings":              "%PDF-1.7\r\n" + body + "\r\n%%EOF\r\n",
		"byte order mark":                "\uFEFF%PDF-2.0\n" + body + "\n%%EOF\n",
		"trailing padding":               "%PDF-1.7\n" + body + "\n%%EOF\n" + strings.Repeat("\x00", 512),
	}
	for name, text := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.NoError(t, validatePDFText(text))
		})
	}
}

func TestValidatePDFRefusesOtherFilesWithTheCause(t *testing.T) {
	body := strings.Repeat("x", 5000)
	testCases := map[string]struct{ text, expectedMessage string }{
		"empty":                         {"", "not a PDF"},
		"HTML":                          {"<!doctype html><title>Not found</title>", "not a PDF"},
		"header past the window":        {body + "%PDF-1.7\n%%EOF", "not a PDF"},
		"truncated":                     {"%PDF-1.7\n" + body, "truncated PDF, no %%EOF marker"},
		"truncated after an older part": {"%PDF-1.7\n%%EOF\n" + body, "truncated PDF"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			err := validatePDFText(testCase.text)

			require.ErrorIs(t, err, manual.ErrInvalid)
			assert.ErrorContains(t, err, testCase.expectedMessage)
		})
	}
}

func TestValidateFileSizeAllowsExactly200MB(t *testing.T) {
	require.NoError(t, manual.ValidateFileSize(200_000_000))
	assert.ErrorIs(t, manual.ValidateFileSize(200_000_001), manual.ErrInvalid)
}
