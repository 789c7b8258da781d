package manual_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoistline/server/internal/manual"
	"hoistline/server/internal/manual/manualtest"
)

func TestValidateAcceptsFieldsAtTheirLengthLimits(t *testing.T) {
	publication := manualtest.NewPublication(strings.Repeat("k", 100), strings.Repeat("ä", 64), strings.Repeat("Ü", 64))
	publication.Title = strings.Repeat("説", 200)

	assert.NoError(t, publication.Validate())
}

func TestValidateNamesTheInvalidFieldAndTheCause(t *testing.T) {
	testCases := map[string]func(*manual.Publication){
		"invalid document key: must not be empty":                    func(p *manual.Publication) { p.DocumentKey = "" },
		"invalid document key: has 101 characters, the limit is 100": func(p *manual.Publication) { p.DocumentKey = strings.Repeat("k", 101) },
		`invalid document key "../guide": must match`:                func(p *manual.Publication) { p.DocumentKey = "../guide" },
		"invalid title: has 201 characters, the limit is 200":        func(p *manual.Publication) { p.Title = strings.Repeat("t", 201) },
		`invalid title "a\nb": must not contain control characters`:  func(p *manual.Publication) { p.Title = "a\nb" },
		`invalid title "\xff": must be valid UTF-8`:                  func(p *manual.Publication) { p.Title = "\xff" },
		`invalid kind "guide": must be userManual or quickStart`:     func(p *manual.Publication) { p.Kind = "guide" },
		"invalid version: has 65 characters, the limit is 64":        func(p *manual.Publication) { p.Version = strings.Repeat("1", 65) },
		`invalid version "1 ": must not start or end with white`:     func(p *manual.Publication) { p.Version = "1 " },
		"invalid drive models: at least one is required":             func(p *manual.Publication) { p.DriveModels = nil },
		"invalid drive model: must not be empty":                     func(p *manual.Publication) { p.DriveModels = []string{"A", ""} },
	}
	for expectedMessage, invalidateField := range testCases {
		t.Run(expectedMessage, func(t *testing.T) {
			publication := manualtest.NewPublication("guide", "1")
			invalidateField(&publication)

			err := publication.Validate()

			require.ErrorIs(t, err, manual.ErrInvalid)
			assert.ErrorContains(t, err, expectedMessage)
		})
	}
}

func TestValidateReportsEveryInvalidFieldAtOnce(t *testing.T) {
	err := manual.Publication{}.Validate()

	for _, fieldName := range []string{"document key", "title", "kind", "version", "drive models"} {
		assert.ErrorContains(t, err, "invalid "+fieldName)
	}
}
